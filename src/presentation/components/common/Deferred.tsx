import { type ReactNode, useDeferredValue } from 'react';

interface Props {
  children: ReactNode;
  fallback?: ReactNode;
}

/** Mounts `children` in a second, interruptible render, so that a tap's first frame does not wait for them. */
export const Deferred = ({ children, fallback = null }: Props): ReactNode => {
  const isFirstRenderDone = useDeferredValue(true, false);
  return isFirstRenderDone ? children : fallback;
};
