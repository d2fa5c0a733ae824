import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
}

const SkipUpdates = memo(
  ({ children }: Props & { isSkipping: boolean }): ReactNode => children,
  (_previousProps, nextProps) => nextProps.isSkipping,
);

/** Keeps the last `children` while another screen covers this one. */
export const UpdateOnFocus = ({ children }: Props): ReactNode => {
  const isFocused = useIsFocused();
  return <SkipUpdates isSkipping={!isFocused}>{children}</SkipUpdates>;
};
