// The comparison's page: the key, what differs, then the table with its headings stuck to the top.
// The charts follow the table, or stand beside it where both fit.
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { goBack } from '@/frames/navigation';
import type { Comparison } from '@/lib/trials/comparison';
import { differingInputs, tableOf, withoutAgreement } from '@/lib/trials/table';
import { spacing } from '@/theme';
import { Button, ButtonRow } from '@/ui/Button';
import { Choices } from '@/ui/Chip';
import { Header } from '@/ui/Header';
import { KeyboardScroll } from '@/ui/KeyboardScroll';
import { Notice } from '@/ui/Notice';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { MakesKey } from './MakesKey';
import { TableBody } from './TableBody';
import { TableHeadings } from './TableHeadings';
import { TrialCharts } from './TrialCharts';
import { useReportButtons } from './useReportButtons';
import { useTableFrame } from './useTableFrame';
import { type TrialChoice, VIEWS } from './useTrialChoice';
import { WhatDiffers } from './WhatDiffers';

const STUCK = [1];
/** Enough to fill the screen. */
const FIRST_SECTIONS = 2;
/** With larger text in a short window, a pinned disclaimer would leave no room for the table. */
const MOST_SCALE_PINNED = 1.3;

interface Props {
  comparison: Comparison;
  choice: TrialChoice;
  notices: string[];
  /** Opens the picker. Absent while the picker is open alongside. */
  onChoose?(): void;
}

export function ComparisonView({ comparison, choice, notices, onChoose }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isShort, fontScale } = useLayout();
  const { view, setView } = choice;
  const table = useMemo(() => tableOf(comparison), [comparison]);
  const sections = view === 'all' ? table : withoutAgreement(table);
  // Ten makes come to some 300 cells, so the top is drawn first and the rest just after.
  const isWhole = useDeferredValue(true, false);
  const frame = useTableFrame(comparison.makes.length, { isBesidePicker: !onChoose });
  const reportButtons = useReportButtons(comparison);
  const isCramped = isShort && fontScale > MOST_SCALE_PINNED;
  const disclaimer = (
    <Text variant="caption" tone="muted">
      {t('trials.disclaimer')}
    </Text>
  );
  const half = [styles.half, { flexBasis: 330 * fontScale }];

  const top = (
    <View style={styles.top}>
      <Header
        title={t(onChoose ? 'trials.title' : 'trials.comparison')}
        status={t('counted.makes', { count: comparison.makes.length })}
        onBack={onChoose && goBack}
        actions={
          onChoose && (
            <Button label={t('trials.change')} hint={t('trials.changeHint')} onPress={onChoose} />
          )
        }
      />
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
      {isCramped && disclaimer}
      <View style={styles.pair}>
        <View style={half}>
          <MakesKey {...comparison} />
        </View>
        <View style={half}>
          <WhatDiffers rows={differingInputs(table)} />
        </View>
      </View>
      <Choices
        label={t('trials.view')}
        options={VIEWS}
        labelOf={(option) => t(`trials.views.${option}`)}
        value={view}
        onChange={setView}
      />
    </View>
  );
  const charts = isWhole && <TrialCharts makes={comparison.makes} />;

  return (
    <View style={styles.page} onLayout={frame.onLayout}>
      <View style={styles.panes}>
        <KeyboardScroll
          stickyHeaderIndices={STUCK}
          contentContainerStyle={[styles.gutters, styles.end]}
        >
          {top}
          <View>
            <TableHeadings comparison={comparison} frame={frame} />
          </View>
          <TableBody
            comparison={comparison}
            sections={isWhole ? sections : sections.slice(0, FIRST_SECTIONS)}
            frame={frame}
            choice={choice}
          />
          <View style={styles.after}>
            <Text variant="small" tone="muted" style={styles.prose}>
              {t('trials.key')}
            </Text>
            {!frame.hasChartsBeside && charts}
          </View>
        </KeyboardScroll>
        {frame.hasChartsBeside && (
          <ScrollView
            tabIndex={0}
            style={[styles.beside, { flexBasis: frame.chartsWidth }]}
            contentContainerStyle={[styles.after, styles.end]}
          >
            {charts}
          </ScrollView>
        )}
      </View>
      <View style={styles.footer}>
        {!isCramped && <View style={half}>{disclaimer}</View>}
        <View style={half}>
          <ButtonRow endsRight buttons={reportButtons} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((colour) => ({
  page: { flex: 1, backgroundColor: colour.page },
  gutters: { paddingHorizontal: spacing.lg },
  end: { paddingBottom: spacing.xl },
  top: { gap: spacing.md, paddingBottom: spacing.md },
  prose: { maxWidth: 640 },
  // Slides over the stuck headings once the table has gone by.
  after: { zIndex: 11, gap: spacing.md, paddingTop: spacing.md, backgroundColor: colour.page },
  panes: { flex: 1, flexDirection: 'row' },
  beside: { flexGrow: 0, flexShrink: 0, paddingRight: spacing.lg },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  half: { flexGrow: 1, flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colour.rule,
  },
}));
