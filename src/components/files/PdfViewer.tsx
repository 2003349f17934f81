import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { SPACING, useTheme } from '../../theme';
import { Badge } from '../ui/Badge';
import { FileErrorState } from './FileErrorState';

export function PdfViewer({ path }: { path: string }): ReactElement {
  const { PdfView } = usePlatform().views;
  const { colors } = useTheme();
  const [pageLabel, setPageLabel] = useState<string | null>(null);
  const [errorReason, setErrorReason] = useState<string | null>(null);

  if (errorReason === 'password_protected') {
    return (
      <FileErrorState
        icon="lock-closed"
        tone="warning"
        title="This PDF needs a password"
        message="Share it with a PDF app to open it there."
      />
    );
  }
  if (errorReason) {
    return (
      <FileErrorState
        icon="document"
        tone="warning"
        title="Can’t show this PDF"
        message="It may be damaged. You can still save or share the file."
      />
    );
  }
  return (
    <View style={styles.container}>
      <PdfView
        path={path}
        backgroundColor={colors.surfaceVariant}
        onPageChange={(pageNumber, pageCount) =>
          setPageLabel(`Page ${pageNumber} of ${pageCount}`)
        }
        onError={setErrorReason}
      />
      {pageLabel !== null && (
        <View style={styles.pageLabel}>
          <Badge tone="primary" label={pageLabel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pageLabel: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
});
