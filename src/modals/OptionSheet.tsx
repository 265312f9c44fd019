import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';

import {AppIcon} from '@/components/AppIcon';
import {ListRow} from '@/components/ListRow';
import {ScreenScrollView} from '@/components/ScreenScrollView';

import {ModalSheet} from './ModalSheet';
import type {SheetFrameProps} from './SheetFrame';

export interface SheetOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
}

interface OptionSheetProps<Value> extends Pick<
  SheetFrameProps,
  'title' | 'subtitle' | 'isOpen' | 'onClose'
> {
  options: readonly SheetOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A single-choice list. Choosing an option also closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <ModalSheet {...sheetProps}>
      <ScreenScrollView>
        {options.map(({value, ...rowProps}, index) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            accessory={
              value === selectedValue && (
                <AppIcon icon={Check} color="personal" />
              )
            }
            className={index === options.length - 1 ? 'border-b-0' : undefined}
            onPress={() => {
              sheetProps.onClose();
              onSelect(value);
            }}
            {...rowProps}
          />
        ))}
      </ScreenScrollView>
    </ModalSheet>
  );
}
