import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '../../kit/ErrorText';
import { Field } from '../../kit/Field';
import { Notice } from '../../kit/Notice';
import { RoundButton } from '../../kit/RoundButton';
import { Stack } from '../../kit/Stack';
import type { AreaSearch } from './search-area';

export function AreaSearchBar({ search, right }: { search: AreaSearch; right: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      <Stack row wrap gap="sm" style={styles.row}>
        <Field
          label="Near ZIP code"
          inputMode="numeric"
          autoComplete="postal-code"
          enterKeyHint="search"
          selectTextOnFocus
          aria-invalid={!!search.zipError}
          value={search.typedZip}
          onChangeText={search.typeZip}
          onBlur={search.submitZip}
          testID="search-zip"
          style={styles.zip}
        />
        <View style={styles.locate}>
          <RoundButton
            icon={LocateFixed}
            label="Use my location"
            busy={search.locating}
            onPress={search.locate}
            testID="use-my-location"
          />
        </View>
        {right}
      </Stack>
      <ErrorText message={search.zipError} testID="search-zip-error" />
      {search.locateProblem && (
        <Notice
          kind="info"
          message={`${search.locateProblem} These locations are near ${search.area.name}.`}
          testID="location-problem"
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  zip: { flexGrow: 1, flexBasis: 110 },
  locate: { paddingBottom: 2 },
});
