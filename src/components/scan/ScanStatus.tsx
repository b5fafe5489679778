import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { scanFailureMessages } from '../../domain/jahis/scanText';
import type { Scanner } from '../../hooks/useScanner';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';

/** The progress through a split code, and why the last picture added nothing. */
export function ScanStatus({ scanner }: { scanner: Scanner }) {
  const { progress, failure } = scanner.session;
  const isRepeat = failure === 'alreadyScanned';
  return (
    <>
      {progress && (
        <View>
          <View style={styles.progressRow}>
            <View style={styles.marks}>
              {progress.map((isScanned, index) => (
                <Icon
                  key={index}
                  name={isScanned ? 'check-circle' : 'qrcode'}
                  color={isScanned ? colors.primary : colors.inputBorder}
                />
              ))}
            </View>
            <Button isCompact variant="text" label="やり直す" onPress={scanner.restart} />
          </View>
          <AppText isBold aria-live="polite">
            {`${progress.length}個中${progress.filter(Boolean).length}個を読み取りました`}
          </AppText>
          {!failure && (
            <AppText variant="secondary" isMuted>
              コードが分かれています。残りも読み取ってください。
            </AppText>
          )}
        </View>
      )}
      {failure && (
        <Banner
          icon={isRepeat ? 'information-outline' : 'alert-circle-outline'}
          tone={isRepeat ? 'medicine' : 'error'}
          message={scanFailureMessages[failure]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.lg },
  marks: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
