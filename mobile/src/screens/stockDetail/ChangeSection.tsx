import type { ChangeCause, PartContribution, ScoreChange } from '@yukgak/domain/documents/scores';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../components/useFormat';
import { useOpenDocument } from '../../components/useOpenDocument';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { SectionLabel } from '../../ui/SectionLabel';
import { Text } from '../../ui/Text';
import { PointsRow } from './PointsRow';
import { SectionNote } from './SectionNote';

const LISTED_CONTRIBUTION_COUNT = 3;

const CAUSE_ICONS: Record<ChangeCause, LucideIcon> = {
  peerChange: Users,
  poolChange: Shuffle,
  newReport: FileText,
  earningsAnnouncement: Megaphone,
  estimateChange: Target,
  priceChange: ChartLine,
  windowShift: CalendarClock,
};

export function ChangeSection({
  change,
  total,
}: {
  change: ScoreChange;
  total: number;
}): ReactElement {
  const { t } = useTranslation('stockDetail');
  const { formatDate } = useFormat();
  const { delta, contributions, previousDate } = change;
  const listedContributions = contributions.slice(0, LISTED_CONTRIBUTION_COUNT);
  const remainder = listedContributions.reduce(
    (rest, { hundredths }) => rest - hundredths,
    100 * delta,
  );
  const hasUnlistedParts = contributions.length > listedContributions.length;

  return (
    <>
      <SectionLabel
        label={
          delta === 0
            ? t('change.steadyTitle', { date: formatDate(previousDate) })
            : t('change.title')
        }
        trailing={<Text size={12} color="muted" mono>{`${total - delta} → ${total}`}</Text>}
      />
      {contributions.length === 0 ? (
        <SectionNote message={t('change.unchanged')} />
      ) : (
        <Card padding="rows">
          {listedContributions.map((contribution, index) => (
            <Fragment key={contribution.part}>
              {index > 0 && <Divider />}
              <ContributionRow contribution={contribution} />
            </Fragment>
          ))}
          {remainder !== 0 && (
            <>
              <Divider />
              <PointsRow
                icon={Ellipsis}
                title={t(hasUnlistedParts ? 'change.remainder' : 'change.rounding')}
                hundredths={remainder}
              />
            </>
          )}
        </Card>
      )}
    </>
  );
}

function ContributionRow({ contribution }: { contribution: PartContribution }): ReactElement {
  const { t } = useTranslation(['stockDetail', 'stock']);
  const { formatDate } = useFormat();
  const openDocument = useOpenDocument();
  const { part, cause, report, hundredths } = contribution;
  const subtitle = report
    ? t('change.reportFiled', { date: formatDate(report.filedDate) })
    : t(`stock:causes.${cause}`);
  const url = report?.url;
  return (
    <PointsRow
      icon={CAUSE_ICONS[cause]}
      title={t(`stock:parts.${part}`)}
      subtitle={subtitle}
      hundredths={hundredths}
      onPress={url ? () => openDocument({ url, title: subtitle }) : undefined}
    />
  );
}
