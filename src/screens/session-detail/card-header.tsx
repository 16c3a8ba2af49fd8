import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { type Accent, PINNED_FONT_SCALE, spacing } from '../../theme';

interface CardHeaderProps {
  title: string;
  icon?: ReactNode;
  accent: Accent;
  action: { label: string; accessibilityLabel: string; onPress: () => void };
}

export function CardHeader({ title, icon, accent, action }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {icon}
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Button {...action} variant="text" color={accent} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The touch target extends into the card's padding instead of making the row taller.
  action: { marginVertical: -spacing.md, justifyContent: 'flex-end' },
});
