import { type ReactNode, useState } from 'react';

import { AppText } from '@Components/AppText';
import { ListRow } from '@Components/Lists/ListRow';
import { ListSection } from '@Components/Lists/ListSection';
import type { RowLabelProps } from '@Components/Lists/RowLabel';
import { Sheet } from '@Components/Overlays/Sheet';

interface FileSettingProps<Option> {
  /** The row that shows the decided value. */
  summary: RowLabelProps;
  question: string;
  hint: string;
  isUndecided: boolean;
  options: readonly Option[];
  value: Option | undefined;
  getOptionLabel: (option: Option) => RowLabelProps;
  onChange: (option: Option) => void;
}

/** A setting for the whole file: a question while it is undecided, then a row that opens a sheet. */
export function FileSetting<Option extends string>({
  summary,
  question,
  hint,
  isUndecided,
  options,
  value,
  getOptionLabel,
  onChange,
}: FileSettingProps<Option>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const optionRows = options.map((option) => (
    <ListRow
      key={option}
      {...getOptionLabel(option)}
      isSelected={isUndecided ? undefined : option === value}
      onPress={() => {
        setIsSheetOpen(false);
        onChange(option);
      }}
    />
  ));

  if (isUndecided) {
    return (
      <ListSection title={question} hint={hint}>
        {optionRows}
      </ListSection>
    );
  }

  return (
    <>
      <ListRow {...summary} hue="purple" onPress={() => setIsSheetOpen(true)} />
      <Sheet title={summary.title} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <AppText color="textSecondary">{hint}</AppText>
        {optionRows}
      </Sheet>
    </>
  );
}
