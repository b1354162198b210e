import { StyleSheet } from 'react-native';
import { color, corner, size, space } from './tokens';

const outline = {
  borderWidth: 1,
  borderColor: color.outline,
  borderRadius: corner.card,
  backgroundColor: color.page,
};

// In a style sheet, a browser turns each into classes once. A plain object is converted on every render.
const shapes = StyleSheet.create({
  /** The centred column that every page's content sits in. */
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center', paddingHorizontal: space.lg },
  outlined: outline,
  cardStyle: { ...outline, padding: space.lg, gap: space.md },
  /** The box of a field, and of anything that should look like one. */
  fieldBox: {
    ...outline,
    borderColor: color.faint,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
  },
});

export const { column, outlined, cardStyle, fieldBox } = shapes;
