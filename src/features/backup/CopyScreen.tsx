// A look through the previous workspace: how it differs from this one, and each of its makes.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { browseCopy, type CopiedMake } from '@/actions/copyBrowsing';
import { Loaded } from '@/frames/detail/Loaded';
import { ListScreen } from '@/frames/list/ListScreen';
import { goBack } from '@/frames/navigation';
import { formatDay, formatInstant } from '@/lib/days';
import { dotted, fileSize, firstOf, grams, litres, yieldWithUnit } from '@/lib/figures';
import { fold } from '@/lib/fold';
import { yieldOf } from '@/lib/yield';
import { useRead } from '@/state/queries';
import { ButtonRow } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Fact } from '@/ui/Fact';
import { SearchBox } from '@/ui/form/SearchBox';
import { Page } from '@/ui/Page';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { DifferenceTable } from './DifferenceTable';
import { useStartRestore } from './useStartRestore';

const WHEELS_NAMED = 6;

function CopiedMakeCard({ copied }: { copied: CopiedMake }) {
  const { t } = useTranslation();
  const { make, wheels, standing } = copied;
  const result = yieldOf(copied.milk, wheels);
  const named = wheels
    .slice(0, WHEELS_NAMED)
    .map((wheel) => `${wheel.label} ${grams(wheel.originalMassG)}`);
  return (
    <Card>
      {standing && (
        <Text variant="overline" tone="wax">
          {t(`backup.copy.standing.${standing}`)}
        </Text>
      )}
      <Fact
        label={make.recipeName}
        detail={dotted(formatDay(make.date), litres(result.litres), firstOf(named, wheels.length))}
        figure={yieldWithUnit(result)}
      />
    </Card>
  );
}

export function CopyScreen() {
  const { t } = useTranslation();
  const query = useRead(browseCopy, null);
  const { restoreCopyButton } = useStartRestore();
  const [search, setSearch] = useState('');
  const folded = fold(search);

  if (query.isPending) {
    return (
      <Page title={t('backup.copy.title')} onBack={goBack}>
        <ProgressBar label={t('backup.progress.comparing')} />
      </Page>
    );
  }
  return (
    <Loaded query={query} what="copy">
      {(copy) => (
        <ListScreen
          name="copy"
          rows={copy.makes.filter((copied) => copied.search.includes(folded))}
          header={{
            title: t('backup.copy.title'),
            status: dotted(formatInstant(copy.takenAt), fileSize(copy.size)),
            onBack: goBack,
          }}
          controls={
            <>
              <Text>{t('backup.copy.differs')}</Text>
              <DifferenceTable difference={copy.difference} isCopy />
              <ButtonRow buttons={[restoreCopyButton]} />
              <Text variant="heading" heading={2}>
                {t('backup.copy.makes')}
              </Text>
              {copy.makes.length > 0 && <SearchBox onSearch={setSearch} />}
            </>
          }
          empty={<Text tone="muted">{t('backup.copy.noMakes')}</Text>}
          renderRow={(copied) => <CopiedMakeCard copied={copied} />}
        />
      )}
    </Loaded>
  );
}
