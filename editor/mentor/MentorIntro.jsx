import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const ROWS = [
  {
    icon: 'school-outline',
    title: 'It asks, you do the work',
    detail: 'The mentor never draws or writes for you.',
  },
  {
    icon: 'map-marker-question-outline',
    title: 'Questions, pinned in place',
    detail: 'Up to 10 at a time, each beside what it is about.',
  },
  {
    icon: 'reply-outline',
    title: 'Reply in your own words',
    detail: 'The next critique builds on your replies.',
  },
];

export function MentorIntro() {
  return (
    <ListGroup>
      {ROWS.map(({ icon, ...row }) => (
        <ListRow key={icon} {...row} leading={<Icon name={icon} size={24} color="mentorText" />} />
      ))}
    </ListGroup>
  );
}
