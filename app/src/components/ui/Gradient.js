import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients } from '../../styles/tokens';

const ACROSS = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } };

/** Fills its parent, behind the parent's other children. */
export function Gradient({ name, across = false }) {
  return (
    <LinearGradient
      colors={gradients[name]}
      style={StyleSheet.absoluteFill}
      {...(across && ACROSS)}
    />
  );
}
