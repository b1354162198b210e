import { bagName, type Parcel, type Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type LabelFile, labelPicture } from '../../data/label-files';
import { PdfView } from '../../device/PdfView';
import { color, corner, space } from '../../kit/tokens';
import { LabelImage } from '../../components/LabelImage';
import { PdfPages } from './PdfPages';

interface Props {
  trip: Trip;
  parcels: Parcel[];
  pdf: LabelFile;
}

/** The PDF where the device can show one, and elsewhere the server's picture of each label. */
export function LabelPages({ trip, parcels, pdf }: Props): ReactElement {
  if (PdfView) return <PdfPages file={pdf} viewer={PdfView} />;
  return (
    <View style={styles.desk}>
      {parcels.map((parcel) => (
        <LabelImage
          key={parcel.id}
          file={labelPicture(trip, parcel)}
          label={`Label for ${bagName(parcel, parcel.position)}, tracking number ${parcel.trackingNumber}`}
          maxWidth={420}
          aspectRatio={4 / 6}
          testID={`label-picture-${parcel.position}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { gap: space.lg, padding: space.lg, borderRadius: corner.card, backgroundColor: color.fill },
});
