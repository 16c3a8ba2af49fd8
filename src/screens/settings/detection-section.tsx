import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/list-row';
import { RowGroup } from '../../components/row-group';
import { Section } from '../../components/section';
import { SegmentedControl } from '../../components/segmented-control';
import { Text } from '../../components/text';
import { SENSITIVITIES, type Sensitivity } from '../../domain/detection/epoch';
import { useSettings, useUpdateSettings } from '../../hooks/use-settings';
import { colors, spacing } from '../../theme';
import { SENSITIVITY_LABELS } from '../shared/sensitivity-labels';
import { CutoffRow } from './cutoff-row';

const SENSITIVITY_EXPLANATIONS: Record<Sensitivity, string> = {
  low: 'Ignores small movements. Try it in a shared or springy bed, or if your countdown starts late.',
  normal:
    "Right for most beds. Go lower if your countdown starts late, higher if it starts while you're awake.",
  high: "Notices the smallest movements. Try it on firm foam, or if your countdown starts while you're awake.",
};

const SENSITIVITY_OPTIONS = SENSITIVITIES.map((value) => ({
  value,
  label: SENSITIVITY_LABELS[value],
}));

export function DetectionSection(): ReactElement {
  const { sensitivity } = useSettings();
  const { save } = useUpdateSettings();
  return (
    <Section title="Falling asleep">
      <RowGroup>
        <View style={styles.sensitivity}>
          <ListRow icon="activity" title="Detection sensitivity" />
          <SegmentedControl
            label="Detection sensitivity"
            options={SENSITIVITY_OPTIONS}
            value={sensitivity}
            onChange={(sensitivity) => save({ sensitivity })}
            style={styles.control}
          />
          <Text variant="secondary" color="secondary">
            {SENSITIVITY_EXPLANATIONS[sensitivity]}
          </Text>
        </View>
        <ListRow
          icon="smartphone"
          title="Test placement"
          subtitle="See whether your phone feels you move"
          onPress={() => router.navigate('/settings/placement')}
        />
        <CutoffRow />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  sensitivity: { paddingBottom: spacing.lg },
  control: { marginBottom: spacing.md, backgroundColor: colors.background },
});
