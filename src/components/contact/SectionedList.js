import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import SectionHeader from '../SectionHeader';

// A filtered list must start at its first match, not stay on the row that was visible.
const POSITION_OPTIONS = {disabled: true};

const flattenSections = sections =>
  sections
    .filter(({items}) => items.length > 0)
    .flatMap(({title, items}) =>
      title
        ? [{key: `section:${title}`, sectionTitle: title}, ...items]
        : items,
    );

const getKey = item => String(item.key ?? item.id);
const getItemType = item =>
  item.sectionTitle ? 'header' : (item.rowType ?? 'row');

/** A virtualized list of sections ({title, items}). Each item has a key or an id. Without items it shows children. */
const SectionedList = ({sections, renderRow, children, ...listProps}) => {
  const rows = useMemo(() => flattenSections(sections), [sections]);

  if (rows.length === 0) {
    return children;
  }
  return (
    <FlashList
      data={rows}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({item}) =>
        item.sectionTitle ? (
          <SectionHeader title={item.sectionTitle} />
        ) : (
          renderRow(item)
        )
      }
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
};

export default SectionedList;
