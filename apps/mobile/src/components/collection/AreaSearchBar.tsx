import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../kit/Button';
import { ErrorText } from '../../kit/ErrorText';
import { Field } from '../../kit/Field';
import { Notice } from '../../kit/Notice';
import { Stack } from '../../kit/Stack';
import type { AreaSearch } from './search-area';

export function AreaSearchBar({ search }: { search: AreaSearch }): ReactElement {
  return (
    <Stack gap="sm">
      <Stack row wrap style={styles.row}>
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
        <Button
          kind="outlined"
          icon={LocateFixed}
          label="Use my location"
          busy={search.locating}
          onPress={search.locate}
          testID="use-my-location"
          style={styles.locate}
        />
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
  zip: { flexGrow: 1, flexBasis: 96 },
  locate: { flexGrow: 1, maxWidth: '100%' },
});
