import {useRef, type RefObject} from 'react';
import type {LayoutChangeEvent, ScrollView} from 'react-native';

interface FocusedFieldScroll {
  scrollViewProps: {ref: RefObject<ScrollView | null>; onLayout: () => void};
  /** For a field that is a direct child of the scroll view. */
  getFieldProps: (name: string) => {
    onFocus: () => void;
    onLayout: (event: LayoutChangeEvent) => void;
  };
}

/** Keeps the focused field in view when the keyboard shortens the scroll view. */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByName = useRef(new Map<string, number>());
  const focusedName = useRef('');

  function scrollToFocusedField(): void {
    const y = offsetsByName.current.get(focusedName.current);
    if (y !== undefined) {
      scrollViewRef.current?.scrollTo({y});
    }
  }

  return {
    scrollViewProps: {ref: scrollViewRef, onLayout: scrollToFocusedField},
    getFieldProps: name => ({
      onFocus: () => {
        focusedName.current = name;
        scrollToFocusedField();
      },
      onLayout: ({nativeEvent}) =>
        offsetsByName.current.set(name, nativeEvent.layout.y),
    }),
  };
}
