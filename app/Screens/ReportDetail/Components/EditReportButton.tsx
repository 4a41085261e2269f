import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@Components/Controls/Button';

interface EditReportButtonProps {
  label: string;
  isPrimary?: boolean;
}

/** Returns to the `ReportInput` route in the stack, which still has the text. */
export function EditReportButton({ label, isPrimary }: EditReportButtonProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      label={label}
      onPress={() => navigation.dispatch(StackActions.popTo('ReportInput'))}
    />
  );
}
