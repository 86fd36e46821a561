import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import SectionHeader from '../SectionHeader';
import SectionIndex from './SectionIndex';

// A filtered list must start at its first match, not stay on the row that was visible.
const POSITION_OPTIONS = {disabled: true};

// Each query redraws every mounted row, so few are kept beyond the viewport.
const DRAW_DISTANCE = 200;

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

/**
 * A virtualized list of sections ({title, items}); each item has a key or an id. Without items
 * it shows children. It returns to the top when resetKey changes. With hasIndex, the titles also form a SectionIndex.
 */
const SectionedList = ({
  sections,
  resetKey,
  renderRow,
  hasIndex = false,
  children,
  ...listProps
}) => {
  const listRef = useRef(null);
  const rows = useMemo(() => flattenSections(sections), [sections]);

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [resetKey]);

  if (rows.length === 0 && children) {
    return children;
  }
  const scrollToSection = sectionIndex =>
    listRef.current.scrollToIndex({
      index: rows.findIndex(
        row => row.sectionTitle === sections[sectionIndex].title,
      ),
      animated: false,
    });

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <FlashList
          ref={listRef}
          data={rows}
          drawDistance={DRAW_DISTANCE}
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
      </View>
      {hasIndex && (
        <SectionIndex
          titles={sections.map(({title}) => title)}
          onSelect={scrollToSection}
        />
      )}
    </View>
  );
};

export default SectionedList;
