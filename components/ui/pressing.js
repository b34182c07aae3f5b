/** The props by which a pressable acts. */
export const pressing = ({ onPress, onPressIn }) => ({ onPress, onPressIn });
