import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useRegion} from '../../hooks/useRegion';
import {useSession, useStore, useStores} from '../../hooks/useRuntime';
import {getCallerIdNumber} from '../../stores/call/callerIdStore';
import {joinDetails} from '../../utils/joinDetails';
import {formatPhoneNumber} from '../../utils/phoneNumber';
import {showErrorToast} from '../../utils/showToast';
import ActionSheet from '../ActionSheet';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Typography from '../Typography';

const MAX_TEXT_SCALE = 1.3;
// Below this width, in points at the default text size, "Call from" would displace the number.
const MIN_PREFIX_WIDTH = 290;

/** Chooses the company number that outside calls show. */
const CallerIdPicker = () => {
  const region = useRegion();
  const {width, fontScale} = useWindowDimensions();
  const showsPrefix =
    width / Math.min(fontScale, MAX_TEXT_SCALE) >= MIN_PREFIX_WIDTH;
  const user = useSession(state => state.user);
  const {selectNumber} = useStores().callerId.getState();
  const selectedE164 = useStore('callerId', state => state.selectedE164);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const companyNumbers = user?.capabilities.outsideCalls
    ? user.companyNumbers
    : [];
  const selectedNumber = getCallerIdNumber(companyNumbers, selectedE164);

  if (!selectedNumber) {
    return (
      <Typography
        variant="caption"
        color="text-secondary"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="py-2 text-center">
        Outside calls are not set up. You can dial extensions.
      </Typography>
    );
  }
  const selectedText = joinDetails(
    selectedNumber.label,
    formatPhoneNumber(selectedNumber.e164, region),
  );

  return (
    <>
      <Touchable
        aria-label={`Call from ${selectedText}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-11 max-w-full justify-center">
        <View className="min-h-8 flex-row items-center gap-1.5 rounded-full bg-control-background px-3">
          <Typography
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            className="shrink">
            {showsPrefix && 'Call from  '}
            <Typography
              variant="label"
              color="link"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {selectedText}
            </Typography>
          </Typography>
          <Icon name="chevron-down" size={14} />
        </View>
      </Touchable>
      <ActionSheet
        isVisible={isSheetVisible}
        title="The number that people see"
        actions={companyNumbers.map(({e164, label}) => ({
          label: formatPhoneNumber(e164, region),
          description: label,
          isSelected: e164 === selectedNumber.e164,
          onPress: () => selectNumber(e164).catch(showErrorToast),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default CallerIdPicker;
