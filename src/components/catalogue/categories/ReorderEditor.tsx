import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  DetailHeader,
  Footer,
  IconButton,
  List,
  Screen,
  Text,
  UnsavedChangesGuard,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import { useCatalogueMutation } from '@/hooks/useCatalogueEdits';
import { showToast } from '@/lib/toast';

interface Entry {
  id: string;
  name: string;
}

interface ReorderEditorProps {
  title: string;
  subtitle?: string;
  entries: Entry[];
  saveOrder: (ids: string[]) => Promise<void>;
}

/** Entries that another device has added since the order was drafted come last. */
function sortEntries(entries: Entry[], draftIds: string[]): Entry[] {
  const indexesById = new Map(draftIds.map((id, index) => [id, index]));
  const getIndex = ({ id }: Entry): number => indexesById.get(id) ?? draftIds.length;
  return [...entries].sort((first, second) => getIndex(first) - getIndex(second));
}

export function ReorderEditor({
  title,
  subtitle,
  entries,
  saveOrder,
}: ReorderEditorProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const isTextLarge = useIsTextLarge();
  const isScreenNarrow = useIsScreenNarrow();
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const [movedId, setMovedId] = useState<string>();
  const sortedEntries = useMemo(() => sortEntries(entries, draftIds), [entries, draftIds]);
  const hasChanges = sortedEntries.some(({ id }, index) => id !== entries[index]?.id);
  const save = useCatalogueMutation({
    mutationFn: () => saveOrder(sortedEntries.map(({ id }) => id)),
    onSuccess: () => showToast({ type: 'success', title: t('reorder.saved') }),
  });

  function moveEntry({ id, name }: Entry, targetIndex: number): void {
    const ids = sortedEntries.map((entry) => entry.id).filter((otherId) => otherId !== id);
    ids.splice(targetIndex, 0, id);
    setDraftIds(ids);
    setMovedId(id);
    AccessibilityInfo.announceForAccessibility(
      t('reorder.position', { name, position: targetIndex + 1 }),
    );
  }

  function renderEntry({ item: entry, index }: { item: Entry; index: number }): ReactElement {
    const { name } = entry;
    return (
      <Card
        tone={entry.id === movedId ? 'action' : 'neutral'}
        style={[styles.card, isTextLarge && styles.wrappingCard]}
      >
        <Text variant="label" color="muted" tabular style={styles.position}>
          {index + 1}
        </Text>
        <Text
          variant={isScreenNarrow ? 'label' : 'bodyStrong'}
          numberOfLines={3}
          style={isTextLarge ? styles.fullWidthName : styles.name}
        >
          {name}
        </Text>
        <IconButton
          variant="ghost"
          icon="vertical-align-top"
          label={t('reorder.moveToTop', { name })}
          disabled={index === 0}
          onPress={() => moveEntry(entry, 0)}
        />
        <IconButton
          variant="ghost"
          icon="arrow-upward"
          label={t('reorder.moveUp', { name })}
          disabled={index === 0}
          onPress={() => moveEntry(entry, index - 1)}
        />
        <IconButton
          variant="ghost"
          icon="arrow-downward"
          label={t('reorder.moveDown', { name })}
          disabled={index === entries.length - 1}
          onPress={() => moveEntry(entry, index + 1)}
        />
      </Card>
    );
  }

  return (
    <Screen
      scroll={false}
      header={<DetailHeader title={title} subtitle={subtitle} />}
      footer={
        <Footer caption={t('reorder.hint')}>
          <Button
            label={t('save')}
            disabled={!hasChanges}
            loading={save.isPending}
            onPress={() => save.mutate()}
          />
        </Footer>
      }
    >
      <List
        gap={spacing.sm}
        data={sortedEntries}
        extraData={[sortedEntries, isScreenNarrow, isTextLarge]}
        keyExtractor={({ id }) => id}
        renderItem={renderEntry}
      />
      <UnsavedChangesGuard hasChanges={hasChanges} isSaved={save.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.banner,
  },
  wrappingCard: { flexWrap: 'wrap', paddingTop: spacing.md },
  position: { minWidth: sizes.iconLarge, paddingRight: spacing.sm },
  name: { flex: 1 },
  // Leaves no room for the buttons, which move to the next line.
  fullWidthName: { flexGrow: 1, flexBasis: '80%' },
});
