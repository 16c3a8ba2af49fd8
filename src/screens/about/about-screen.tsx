import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/back-header';
import { Icon, type IconName } from '../../components/icon';
import { RowGroup } from '../../components/row-group';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { SunriseIllustration } from '../../components/sunrise-illustration';
import { Text } from '../../components/text';
import type { AlarmPlatform } from '../../domain/alarms/alarm-notification';
import { useServices } from '../../hooks/use-services';
import { spacing } from '../../theme';

interface Topic {
  icon: IconName;
  title: string;
  /** A record where the platforms differ. */
  text: string | Record<AlarmPlatform, string>;
}

const TOPICS_BY_SECTION: Record<string, Topic[]> = {
  Privacy: [
    {
      icon: 'shield-check',
      title: 'The app sends nothing anywhere',
      text: 'It has no account, no ads and no tracking, and it works in airplane mode. It never uses the microphone.',
    },
    {
      icon: 'share',
      title: 'Copies of your data',
      text: {
        ios: "Your iPhone's own backup, to iCloud or a computer, includes this app's data. A file that you export goes only where you send it, and anyone who has it can read it.",
        android:
          "Android's cloud backup leaves this app out, so export a backup before you change phones. That file goes only where you send it, and anyone who has it can read it.",
      },
    },
  ],
  "How it knows you're asleep": [
    {
      icon: 'activity',
      title: 'It feels the mattress move',
      text: 'Lay the phone on the mattress beside you, uncovered. Its motion sensor picks up your turning and fidgeting, and ignores a single twitch.',
    },
    {
      icon: 'timer',
      title: 'Five still minutes count as sleep',
      text: 'Your countdown then runs from the moment you became still, so those five minutes are part of your nap.',
    },
  ],
  "What it can't tell": [
    {
      icon: 'moon',
      title: "Stillness isn't always sleep",
      text: `Lying still awake, or a phone on the nightstand, looks like sleep, and the alarm comes early. Tap "I'm awake" to start over.`,
    },
    {
      icon: 'vibrate',
      title: 'Other movement looks like yours',
      text: 'A partner, a pet or a phone on your chest can hide your sleep. A nap still rings by the latest time on screen.',
    },
    {
      icon: 'info',
      title: 'Every figure is an estimate',
      text: "This isn't a medical device, and it can't see sleep stages. If your sleep worries you, talk to a doctor.",
    },
  ],
};

export function AboutScreen(): ReactElement {
  const { platform } = useServices();
  return (
    <Screen header={<BackHeader title="Privacy and detection" />}>
      <View style={styles.hero}>
        <SunriseIllustration />
        <Text role="heading" variant="subtitle" align="center">
          Your sleep is your business
        </Text>
      </View>
      {Object.entries(TOPICS_BY_SECTION).map(([sectionTitle, topics]) => (
        <Section key={sectionTitle} title={sectionTitle}>
          <RowGroup>
            {topics.map(({ icon, title, text }) => (
              <View key={title} accessible style={styles.topic}>
                <Icon name={icon} color="nap" />
                <View style={styles.texts}>
                  <Text variant="label">{title}</Text>
                  <Text variant="secondary" color="secondary">
                    {typeof text === 'string' ? text : text[platform]}
                  </Text>
                </View>
              </View>
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
  topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
});
