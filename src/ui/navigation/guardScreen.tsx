import {QueryErrorResetBoundary} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ReadFailure} from '../components/ReadFailure';

type Layout = {
  children: ReactElement;
  route: {name: string};
  navigation: {goBack(): void};
};

function guard(children: ReactElement, onClose?: () => void) {
  return (
    <QueryErrorResetBoundary>
      {({reset}) => (
        <ErrorBoundary
          onReset={reset}
          fallbackRender={({error, resetErrorBoundary}) => (
            <ReadFailure
              error={error}
              onRetry={resetErrorBoundary}
              onClose={onClose}
            />
          )}
        >
          {children}
        </ErrorBoundary>
      )}
    </QueryErrorResetBoundary>
  );
}

/** A tab's layout, which keeps its failure from taking down the rest. */
export const guardTab = ({children}: Layout) => guard(children);

/** The same for the stack, where a screen that failed must still have a way out. */
export const guardScreen = ({children, route, navigation}: Layout) =>
  guard(
    children,
    route.name === 'Tabs' ? undefined : () => navigation.goBack(),
  );
