// The search, order, status and cave of the list of wheels.
import find from 'lodash/find';
import map from 'lodash/map';
import union from 'lodash/union';
import { useTranslation } from 'react-i18next';

import { listCaves } from '@/db/caves';
import type { WheelFilter } from '@/db/wheels';
import { excerpt } from '@/lib/excerpt';
import { STATUSES } from '@/lib/model';
import { usePagedRows } from '@/state/queries';
import { Chip, ChipRow, ChipStrip, Choices } from '@/ui/Chip';
import { SearchBox } from '@/ui/form/SearchBox';

const STATUS_FILTERS = ['active', 'all', ...STATUSES] as const;
const NEXT_ORDER = { newest: 'oldest', oldest: 'label', label: 'newest' } as const;
const MOST_CAVES = 30;

export type Narrowing = Omit<WheelFilter, 'search'>;

interface Props {
  /** While one cave holds them all, there is no cave to choose. */
  wheelCount?: number;
  search: string;
  onSearch(search: string): void;
  narrowing: Narrowing;
  onChange(narrowing: Narrowing): void;
}

export function WheelFilters({ wheelCount = 0, search, onSearch, narrowing, onChange }: Props) {
  const { t } = useTranslation();
  const { status, caveId, order = 'newest' } = narrowing;
  const caves = usePagedRows(listCaves, { search: '' }, MOST_CAVES).rows ?? [];
  const caveIds = union([undefined], map(caves, 'id'), [caveId]);
  return (
    <>
      <ChipRow>
        <SearchBox initial={search} onSearch={onSearch} />
        <Chip
          label={t(`wheels.orders.${order}`)}
          aria-label={t('wheels.sorted', { order: t(`wheels.orders.${order}`) })}
          icon="repeat"
          onPress={() => onChange({ ...narrowing, order: NEXT_ORDER[order] })}
        />
      </ChipRow>
      <ChipStrip>
        <Choices
          label={t('fields.status')}
          options={STATUS_FILTERS}
          labelOf={(filter) => t(`statuses.${filter}`)}
          value={status}
          onChange={(next) => onChange({ ...narrowing, status: next })}
        />
      </ChipStrip>
      {(caveId !== undefined || caves.some((cave) => cave.wheelCount < wheelCount)) && (
        <ChipStrip>
          <Choices
            label={t('fields.caveId')}
            options={caveIds}
            labelOf={(id) =>
              id ? excerpt(find(caves, { id })?.name ?? t('kinds.cave'), 24) : t('wheels.anyCave')
            }
            value={caveId}
            onChange={(next) => onChange({ ...narrowing, caveId: next })}
          />
        </ChipStrip>
      )}
    </>
  );
}
