import {ScrollView, View} from 'react-native';

/** Lays chips out in one line that scrolls sideways. */
const ChipRow = ({children}) => (
  <View>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="items-center gap-2 px-4">
      {children}
    </ScrollView>
  </View>
);

export default ChipRow;
