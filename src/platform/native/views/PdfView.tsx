import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../PlatformViews';
import { convertPathToUri } from '../fileUris';

/**
 * The library percent-decodes source.uri in JavaScript. Android then parses the
 * result as a URI, and iOS percent-decodes it again as a path.
 */
function buildSourceUri(path: string): string {
  return encodeURIComponent(
    Platform.OS === 'android'
      ? convertPathToUri(path)
      : path.replaceAll('%', '%25'),
  );
}

function renderActivityIndicator(): ReactElement {
  return <ActivityIndicator />;
}

// The library's errors have no code.
function isPasswordError(error: object): boolean {
  return String(error).includes('Password required');
}

export function PdfView({
  path,
  backgroundColor,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri: buildSourceUri(path) }}
      style={[styles.document, { backgroundColor }]}
      renderActivityIndicator={renderActivityIndicator}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={error =>
        onError(isPasswordError(error) ? 'password_protected' : 'unreadable')
      }
    />
  );
}

const styles = StyleSheet.create({
  document: { flex: 1, alignSelf: 'stretch' },
});
