import type { Instrument } from '@sft/contract';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { useState } from 'react';
import { View } from 'react-native';
import { useReorderWatchlist, useSetWatched, useWatchlist } from '@/api/hooks/watchlist';
import { ConnectionBanner, instrumentName, InstrumentRow } from '@/components/finance';
import { EmptyState, IconButton, List, ListRow, Loaded, useFailureToast } from '@/components/ui';
import { useLanguage, useT } from '@/i18n';
import { ListCaption } from './ListCaption';

interface EditableRowProps {
  instrument: Instrument;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove: () => void;
}

function EditableRow({ instrument, onMoveUp, onMoveDown, onRemove }: EditableRowProps) {
  const t = useT();
  const { symbol } = instrument;
  return (
    <ListRow
      clamp
      title={symbol}
      subtitle={instrumentName(instrument, useLanguage())}
      leading={
        <IconButton
          variant="plain"
          tone="loss"
          weight="fill"
          icon={MinusCircleIcon}
          label={t('explore.remove', { symbol })}
          onPress={onRemove}
        />
      }
      trailing={
        <View className="flex-row gap-2">
          <IconButton
            icon={ArrowUpIcon}
            label={t('explore.moveUp', { symbol })}
            disabled={!onMoveUp}
            onPress={() => onMoveUp?.()}
          />
          <IconButton
            icon={ArrowDownIcon}
            label={t('explore.moveDown', { symbol })}
            disabled={!onMoveDown}
            onPress={() => onMoveDown?.()}
          />
        </View>
      }
    />
  );
}

export function Watchlist({ onBrowse }: { onBrowse: () => void }) {
  const t = useT();
  const onError = useFailureToast();
  const query = useWatchlist();
  const reorder = useReorderWatchlist();
  const setWatched = useSetWatched();
  const [editing, setEditing] = useState(false);
  const list = query.data ?? [];
  if (editing && list.length === 0) setEditing(false);

  function mover(instrument: Instrument, step: -1 | 1) {
    const place = list.indexOf(instrument) + step;
    if (place < 0 || place >= list.length) return undefined;
    const others = list.filter((other) => other !== instrument);
    return () =>
      reorder.mutate([...others.slice(0, place), instrument, ...others.slice(place)], { onError });
  }

  return (
    <List
      inTabs
      items={list}
      keyOf={({ id }) => id}
      onRefresh={query.refetch}
      renderItem={(instrument) =>
        editing ? (
          <EditableRow
            instrument={instrument}
            onMoveUp={mover(instrument, -1)}
            onMoveDown={mover(instrument, 1)}
            onRemove={() => setWatched.mutate({ instrument, watched: false }, { onError })}
          />
        ) : (
          <InstrumentRow instrument={instrument} />
        )
      }
      header={
        list.length > 0 && (
          <>
            <ConnectionBanner className="mt-2" />
            <ListCaption
              text={t('explore.watching', { count: list.length })}
              action={{
                label: t(editing ? 'ui.done' : 'ui.edit'),
                onPress: () => setEditing(!editing),
              }}
            />
          </>
        )
      }
      empty={
        <Loaded query={query}>
          {() => (
            <EmptyState
              drawing="watchlist"
              title={t('explore.watchlistEmpty')}
              message={t('explore.watchlistEmptyHint')}
              action={{ label: t('explore.browse'), onPress: onBrowse }}
            />
          )}
        </Loaded>
      }
    />
  );
}
