// The comparison's page. It scrolls as one piece, with the makes' headings stuck to its top; the
// charts follow the table, or stand beside it where both fit.
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { goBack } from '@/frames/navigation';
import type { Comparison } from '@/lib/trials/comparison';
import { differingInputs, tableOf, withoutAgreement } from '@/lib/trials/table';
import { spacing } from '@/theme';
import { ButtonRow } from '@/ui/Button';
import { Chip, ChipStrip, Choices } from '@/ui/Chip';
import { Header } from '@/ui/Header';
import { KeyboardScroll } from '@/ui/KeyboardScroll';
import { Notice } from '@/ui/Notice';
import { themed } from '@/ui/styles';
import { Text } from '@/ui/Text';
import { useLayout } from '@/ui/useLayout';

import { ChangeChart } from './ChangeChart';
import { TableBody } from './TableBody';
import { TableHeadings } from './TableHeadings';
import { useReportButtons } from './useReportButtons';
import { CHARTS_WIDTH, useTableFrame } from './useTableFrame';
import type { TrialChoice } from './useTrialChoice';
import { YieldBars } from './YieldBars';

const VIEWS = ['all', 'differences'] as const;
const STUCK = [1];
/** Enough to fill a phone's screen. */
const FIRST_SECTIONS = 2;

const Charts = memo(function Charts({ makes }: Pick<Comparison, 'makes'>) {
  const styles = useStyles();
  return (
    <View style={styles.charts}>
      <View style={styles.bars}>
        <YieldBars makes={makes} />
      </View>
      <View style={styles.lines}>
        <ChangeChart makes={makes} />
      </View>
    </View>
  );
});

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
  const { isWide } = useLayout();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const table = useMemo(() => tableOf(comparison), [comparison]);
  const sections = view === 'all' ? table : withoutAgreement(table);
  // Ten makes come to some 300 cells, so the top is drawn first and the rest just after.
  const isWhole = useDeferredValue(true, false);
  const frame = useTableFrame(comparison.makes.length, { isBesidePicker: !onChoose });
  const report = <ButtonRow buttons={useReportButtons(comparison)} />;
  const reportIsAtTop = isWide && onChoose !== undefined;

  const top = (
    <View style={styles.top}>
      <Header
        title={t(onChoose ? 'trials.title' : 'trials.comparison')}
        status={t('trials.differing', { count: differingInputs(table).length })}
        onBack={onChoose && goBack}
        actions={reportIsAtTop && report}
      />
      <ChipStrip>
        <Choices
          label={t('trials.view')}
          options={VIEWS}
          labelOf={(option) => t(`trials.views.${option}`)}
          value={view}
          onChange={setView}
        />
        {onChoose && (
          <Chip
            label={t('counted.makes', { count: comparison.makes.length })}
            accessibilityHint={t('trials.change')}
            onPress={onChoose}
          />
        )}
      </ChipStrip>
      {notices.map((notice) => (
        <Notice key={notice} message={notice} />
      ))}
      <Text variant="small" tone="muted" style={styles.prose}>
        {t('trials.disclaimer')}
      </Text>
    </View>
  );
  const charts = isWhole && <Charts makes={comparison.makes} />;

  return (
    <View style={styles.page} onLayout={frame.onLayout}>
      {frame.hasChartsBeside && <View style={styles.gutters}>{top}</View>}
      <View style={styles.panes}>
        <KeyboardScroll
          stickyHeaderIndices={STUCK}
          contentContainerStyle={[styles.gutters, styles.end]}
        >
          <View>{!frame.hasChartsBeside && top}</View>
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
          <ScrollView tabIndex={0} style={styles.beside} contentContainerStyle={styles.end}>
            {charts}
          </ScrollView>
        )}
      </View>
      {!reportIsAtTop && <View style={styles.footer}>{report}</View>}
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
  beside: { flexGrow: 0, flexBasis: CHARTS_WIDTH, paddingRight: spacing.lg },
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  bars: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  lines: { flexGrow: 2, flexShrink: 1, flexBasis: 420 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colour.rule,
  },
}));
