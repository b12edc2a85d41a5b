import { View } from 'react-native';

import { ListItem } from '../../components/answer/AnswerBlocks';
import { AnswerText } from '../../components/answer/AnswerText';
import { createStylesHook } from '../../context/ThemeContext';
import { SPACING } from '../../theme/metrics';

/** The numbered Markdown `steps` that explain one row of a function study. */
export function StudySteps({ steps }) {
  return (
    <View testID="study-steps" style={useStyles().steps}>
      {steps.map((step, index) => (
        <ListItem key={index} marker={`${index + 1}.`}>
          <AnswerText markdown={step} />
        </ListItem>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  steps: {
    gap: SPACING.xs,
    marginHorizontal: 14,
    marginBottom: 14,
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderColor: colors.mentor,
  },
}));
