import type { ReportReference } from '@yukgak/domain/documents/scores';
import type { MetricResult, StockDocument } from '@yukgak/domain/documents/stocks';
import { getPartMetricIds, METRICS } from '@yukgak/domain/metrics';
import type { MetricId } from '@yukgak/domain/metrics';
import type { PartId } from '@yukgak/domain/parts';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../components/joinDetails';
import { MISSING_VALUE, useFigureFormat } from '../../components/useFigureFormat';
import { useFormat } from '../../components/useFormat';
import { useOpenDocument } from '../../components/useOpenDocument';
import { createUseStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const MEDIAN_PERCENTILE = 50;

export function PartMetrics({
  partId,
  metrics,
}: {
  partId: PartId;
  metrics: StockDocument['metrics'];
}): ReactElement {
  const styles = useStyles();
  const metricIds = getPartMetricIds(partId);
  const reports = metricIds.flatMap((metricId) => metrics[metricId]?.report ?? []);
  const reportsByKey = new Map(
    reports.map((report) => [`${report.periodEnd}_${report.filedDate}`, report]),
  );
  return (
    <View style={styles.panel}>
      {metricIds.map((metricId) => (
        <MetricRow key={metricId} metricId={metricId} result={metrics[metricId]} />
      ))}
      {[...reportsByKey].map(([key, report]) => (
        <ReportLink key={key} report={report} />
      ))}
    </View>
  );
}

function MetricRow({
  metricId,
  result,
}: {
  metricId: MetricId;
  result: MetricResult | undefined;
}): ReactElement {
  const { t } = useTranslation(['stockDetail', 'stock', 'methodology']);
  const styles = useStyles();
  const { formatDate } = useFormat();
  const { formatMetric } = useFigureFormat();
  const { part, weight, comparisonGroup } = METRICS[metricId];

  function describePeriod({ periodEnd, report }: MetricResult): string {
    // A surprise is measured at the announcement, so it has a quarter but may have no report.
    const isQuarterly = report !== null || part === 'surprise';
    return t(isQuarterly ? 'breakdown.quarterEnded' : 'breakdown.asOf', {
      date: formatDate(periodEnd),
    });
  }

  function describeStanding({ percentile }: MetricResult): string {
    const isAboveMedian = percentile >= MEDIAN_PERCENTILE;
    const percent = Math.max(1, Math.round(isAboveMedian ? 100 - percentile : percentile));
    return t(isAboveMedian ? 'stock:topPercent' : 'stock:bottomPercent', { percent });
  }

  const details = joinDetails(
    t('breakdown.weight', { weight }),
    result ? describePeriod(result) : t('breakdown.missing'),
    result && comparisonGroup === 'industry' && t('breakdown.withinIndustry'),
  );

  return (
    <View accessible style={styles.metric}>
      <View style={styles.line}>
        <Text size={13} weight="semibold" style={styles.label}>
          {t(`stock:metrics.${metricId}`)}
        </Text>
        <Text size={13} weight="semibold" color={result ? 'text' : 'muted'} mono>
          {result ? formatMetric(metricId, result.value) : MISSING_VALUE}
        </Text>
      </View>
      <View style={styles.line}>
        <Text size={12} color="secondary" style={styles.label}>
          {details}
        </Text>
        {result && (
          <Text size={12} color="secondary">
            {describeStanding(result)}
          </Text>
        )}
      </View>
      <Text size={11} color="muted">
        {t(`methodology:metrics.${metricId}`)}
      </Text>
    </View>
  );
}

function ReportLink({ report }: { report: ReportReference }): ReactElement {
  const { t } = useTranslation('stockDetail');
  const styles = useStyles();
  const { formatDate } = useFormat();
  const openDocument = useOpenDocument();
  const { url, basis, filedDate } = report;
  const title = joinDetails(
    t('breakdown.report', { date: formatDate(filedDate) }),
    basis && t(`breakdown.${basis}`),
  );
  const color = url === null ? 'muted' : 'accent';
  const content = (
    <>
      <Icon icon={FileText} size={14} color={color} />
      <Text size={12} color={color} style={styles.label}>
        {title}
      </Text>
    </>
  );
  if (url === null) return <View style={styles.report}>{content}</View>;
  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={title}
      onPress={() => openDocument({ url, title })}
      style={styles.report}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  panel: {
    marginBottom: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface2,
  },
  metric: { gap: 2, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  report: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
}));
