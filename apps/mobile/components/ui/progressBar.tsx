import { View } from "react-native";

export const ProgressBar = ({ label, fraction }: { label: string; fraction: number }) => {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-cell bg-muted"
    >
      <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
};
