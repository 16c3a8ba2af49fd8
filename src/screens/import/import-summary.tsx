import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/banner';
import { ListRow } from '../../components/list-row';
import { Numeral } from '../../components/numeral';
import { RowGroup } from '../../components/row-group';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import type { ImportContent } from '../../domain/import/parse-import';
import { hasAdditions, type ImportReport } from '../../domain/import/plan-merge';
import { MAX_NOTE_LENGTH } from '../../domain/sessions/session';
import { formatCount } from '../../domain/time/format-duration';
import { formatDate } from '../../domain/time/format-time';
import type { Instant } from '../../domain/time/units';
import { useNow } from '../../hooks/use-now';
import {
  formatDateRange,
  listAddedLines,
  listOmittedLines,
  type SummaryLine,
} from './summary-lines';

interface ImportSummaryProps {
  report: ImportReport;
  /** False for a preview. */
  isSaved: boolean;
}

export function ImportSummary({ report, isSaved }: ImportSummaryProps): ReactElement {
  const { content, plan } = report;
  const now = useNow();
  const addedLines = listAddedLines(plan);
  const omittedLines = listOmittedLines(report, now);
  const hasSettings = Object.keys(plan.addedSettings).length > 0;
  const headline = `${formatCount(plan.sessions.added.length, 'session')} ${isSaved ? 'added' : 'to add'}`;
  useAnnouncement(headline);

  return (
    <>
      {isSaved && <Banner tone="success" message="Import complete" />}
      <View>
        <Text variant="secondary" color="nap">
          {describeSource(content, now)}
        </Text>
        <Numeral role="heading" text={headline} size={72} unitSize={22} />
        <Text color="secondary">
          {formatDateRange(plan.sessions.added, now) ?? describeNoSessions(report)}
        </Text>
      </View>
      {(addedLines.length > 0 || hasSettings) && (
        <Section title={isSaved ? 'Added' : 'Will be added'} footnote={describeNotes(content)}>
          <RowGroup>
            {addedLines.map(renderLine)}
            {hasSettings && (
              <ListRow
                icon="settings"
                title="Settings"
                subtitle="Except any you've chosen on this phone"
              />
            )}
          </RowGroup>
        </Section>
      )}
      {omittedLines.length > 0 && (
        <Section title="Not added">
          <RowGroup>{omittedLines.map(renderLine)}</RowGroup>
        </Section>
      )}
    </>
  );
}

function renderLine({ icon, title, detail, count }: SummaryLine): ReactElement {
  return (
    <View
      key={title}
      accessible
      aria-label={[`${title}: ${count}`, detail].filter(Boolean).join('. ')}
    >
      <ListRow
        icon={icon}
        iconColor={icon === 'moon' ? 'night' : 'nap'}
        title={title}
        subtitle={detail}
        trailing={
          <Text variant="heading" isTabular>
            {count}
          </Text>
        }
      />
    </View>
  );
}

function describeSource(content: ImportContent, now: Instant): string {
  return content.kind === 'backup'
    ? `Backup from ${formatDate(content.exportedAt, now)}`
    : `CSV from ${content.appName}`;
}

function describeNoSessions({ content, plan }: ImportReport): string {
  if (content.sessions.length === 0) return 'No sessions were found in this file.';
  return hasAdditions(plan) ? 'This file has no new sessions.' : 'This file has nothing new.';
}

function describeNotes(content: ImportContent): string | undefined {
  if (content.kind === 'backup' || content.shortenedNoteCount === 0) return undefined;
  return `${formatCount(content.shortenedNoteCount, 'long note')} shortened to ${MAX_NOTE_LENGTH} characters.`;
}
