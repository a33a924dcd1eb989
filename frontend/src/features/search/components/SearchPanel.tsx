import { useNavigation } from '@react-navigation/native';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPoint } from '@/adapters/map/map-adapter';
import { IconButton } from '@/components/IconButton';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { AREA_ZOOM, clearSelectedSpot, fitCamera, moveCamera } from '@/features/map/camera';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useTheme } from '@/hooks/use-theme';
import type { SearchResult } from '@/services/api-schema.gen';

import { useSearch } from '../hooks/use-search';
import { SearchResults } from './SearchResults';

interface SearchPanelProps {
  /** Lays the panel over a map, which receives the touches between the children. */
  isFloating?: boolean;
  onSelectSpot: (spot: SearchResult) => void;
  onSelectPoint: (point: MapPoint) => void;
  /** Shown below the field while it is not in use. */
  children: ReactNode;
}

function showPlace({ bounds, lat, lng }: SearchResult): void {
  clearSelectedSpot();
  if (bounds) fitCamera(bounds);
  else moveCamera({ center: { lat, lng }, zoom: AREA_ZOOM });
}

/** The search field and its results. It owns the text, so typing renders nothing outside it. */
export function SearchPanel({ isFloating = false, onSelectSpot, onSelectPoint, children }: SearchPanelProps) {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // KeyboardAvoidingView measures from its parent, and the keyboard from the top of the screen.
  const [panelTop, setPanelTop] = useState(0);
  const isActive = isFocused || text !== '';
  const state = useSearch(text);
  useAndroidBack(isActive, closeSearch);

  function closeSearch() {
    Keyboard.dismiss();
    setIsFocused(false);
    setText('');
  }

  function selectResult(result: SearchResult) {
    closeSearch();
    if (result.type === 'spot') onSelectSpot(result);
    else showPlace(result);
  }

  function submitSearch() {
    if (state.type === 'results' && state.isCurrent && state.results[0]) selectResult(state.results[0]);
    if (state.type !== 'point' && state.type !== 'spotLink') return;
    closeSearch();
    if (state.type === 'point') onSelectPoint(state.point);
    else navigation.navigate('SpotDetail', { spotId: state.spotId });
  }

  return (
    <View
      testID="search-panel"
      onLayout={({ nativeEvent }) => setPanelTop(nativeEvent.layout.y)}
      accessibilityViewIsModal={isFloating && isActive}
      pointerEvents={isActive ? 'auto' : 'box-none'}
      style={[
        isFloating ? [StyleSheet.absoluteFill, { paddingTop: insets.top + 8 }] : tw`flex-1`,
        isActive && tw`bg-background`,
      ]}
    >
      <View style={tw`flex-row items-center py-1 pr-4 ${isActive ? 'pl-1' : 'pl-4'}`}>
        {isActive && <IconButton icon={ChevronLeftIcon} label={t('map.search.close')} onPress={closeSearch} />}
        <View style={tw`flex-1`}>
          <SearchField
            value={text}
            placeholder={t('map.search.placeholder')}
            isFloating={isFloating && !isActive}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onSubmitEditing={submitSearch}
          />
        </View>
      </View>
      {isActive && (
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={panelTop} style={tw`flex-1`}>
          <ScreenScrollView keyboardDismissMode="on-drag">
            <SearchResults state={state} onSelectResult={selectResult} onSubmit={submitSearch} />
          </ScreenScrollView>
        </KeyboardAvoidingView>
      )}
      <View pointerEvents="box-none" style={tw`flex-1 ${isActive ? 'hidden' : ''}`}>
        {children}
      </View>
    </View>
  );
}
