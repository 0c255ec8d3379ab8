import {QueryErrorResetBoundary} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {ReadFailure} from '../components/ReadFailure';

/** A screen layout that keeps one screen's failure from taking down the rest. */
export const guardScreen = ({children}: {children: ReactElement}) => (
  <QueryErrorResetBoundary>
    {({reset}) => (
      <ErrorBoundary
        onReset={reset}
        fallbackRender={({error, resetErrorBoundary}) => (
          <ReadFailure error={error} onRetry={resetErrorBoundary} />
        )}
      >
        {children}
      </ErrorBoundary>
    )}
  </QueryErrorResetBoundary>
);
