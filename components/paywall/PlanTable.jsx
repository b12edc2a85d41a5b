import { StyleSheet, View } from 'react-native';

import { includesFeature, PAID_PLAN_IDS, PLANS } from '../../functions/contract/plans';
import { SPACING } from '../../theme/metrics';
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { PLAN_NAMES } from '../cloud/cloudMessages';
import { Icon } from '../Icon';
import { ListGroup } from '../ListGroup';

/** The features of one row belong to the same plan. */
const FEATURE_ROWS = [
  { label: 'Ask about notes and PDFs', features: ['ask', 'onDeviceAssistant'] },
  { label: 'Handwriting to LaTeX', features: ['latexFromInk'] },
  { label: 'Cloud transcription', features: ['transcribe'] },
  { label: 'Mentor critiques', features: ['critique'] },
  { label: 'Web search with sources', features: ['search'] },
  { label: 'Maths explained, code runs', features: ['explainStudy', 'runCode'] },
];

function TableRow({ label, description, isHighlighted, renderCell }) {
  return (
    <View accessible aria-label={description} style={styles.row}>
      <AppText style={[styles.label, isHighlighted && styles.highlightedLabel]}>{label}</AppText>
      {PAID_PLAN_IDS.map((planId) => (
        <View key={planId} style={styles.cell}>
          {renderCell(planId)}
        </View>
      ))}
    </View>
  );
}

function FeatureRow({ label, features, isHighlighted }) {
  const planIds = PAID_PLAN_IDS.filter((planId) => includesFeature(planId, features[0]));
  return (
    <TableRow
      label={label}
      description={`${label}: ${planIds.map((planId) => PLAN_NAMES[planId]).join(' and ')}`}
      isHighlighted={isHighlighted}
      renderCell={(planId) =>
        planIds.includes(planId) ? (
          <Icon name="check" size={20} />
        ) : (
          <Icon name="minus" size={14} color="secondaryText" />
        )
      }
    />
  );
}

/** Compares Plus and Pro, with the row of `feature` in bold. */
export function PlanTable({ feature }) {
  return (
    <ListGroup>
      <TableRow
        description="Plus and Pro compared"
        renderCell={(planId) => (
          <AppText
            variant="label"
            color={planId === 'pro' ? 'mentorText' : 'text'}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {PLAN_NAMES[planId]}
          </AppText>
        )}
      />
      {FEATURE_ROWS.map((row) => (
        <FeatureRow key={row.label} {...row} isHighlighted={row.features.includes(feature)} />
      ))}
      <TableRow
        label="Credits a month"
        description={`Credits a month: ${PLANS.plus.creditLimit} with Plus, ${PLANS.pro.creditLimit} with Pro`}
        renderCell={(planId) => (
          <AppText maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>{PLANS[planId].creditLimit}</AppText>
        )}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flex: 1 },
  highlightedLabel: { fontFamily: FONT_FAMILIES.bold },
  cell: { width: 50, alignItems: 'center' },
});
