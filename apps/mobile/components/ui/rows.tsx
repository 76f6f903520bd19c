import { Children, type PropsWithChildren } from "react";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/lib/styles";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const ROW_CLASS_NAME = "min-h-13 flex-row items-center gap-3 px-4 py-2.5";

type RowProps = { label: string; description?: string; icon?: IconName; isDestructive?: boolean };

const RowContent = ({ label, description, icon, isDestructive }: RowProps) => (
  <>
    {icon && <Icon name={icon} size={18} color={isDestructive ? "destructive" : "foreground"} />}
    <View className="flex-1">
      <Text className={mergeClassNames(isDestructive && "text-destructive")}>{label}</Text>
      {description ? <Text variant="description">{description}</Text> : null}
    </View>
  </>
);

export const RowGroup = ({ children }: PropsWithChildren) => (
  <Card className="gap-0 overflow-hidden p-0">
    <View className="-mt-px">
      {Children.map(
        children,
        (row) => row && <View className="border-t border-border">{row}</View>,
      )}
    </View>
  </Card>
);

/** A row that only informs, or whose control is `children`. */
export const Row = ({ children, ...props }: PropsWithChildren<RowProps>) => (
  <View className={ROW_CLASS_NAME}>
    <RowContent {...props} />
    {children}
  </View>
);

export const ButtonRow = ({ onPress, ...props }: RowProps & { onPress: () => void }) => (
  <Pressable
    role="button"
    onPress={onPress}
    className={mergeClassNames(ROW_CLASS_NAME, "active:bg-muted")}
  >
    <RowContent {...props} />
    <Icon name="chevron-right" size={18} color="muted-foreground" />
  </Pressable>
);

type SwitchRowProps = RowProps & { isOn: boolean; onChange: (isOn: boolean) => void };

/** The whole row is the switch, so it is one large target with one label. */
export const SwitchRow = ({ isOn, onChange, ...props }: SwitchRowProps) => (
  <Pressable
    role="switch"
    aria-checked={isOn}
    onPress={() => onChange(!isOn)}
    className={mergeClassNames(ROW_CLASS_NAME, "active:bg-muted")}
  >
    <RowContent {...props} />
    <View
      className={mergeClassNames(
        "w-11 rounded-full p-0.5",
        isOn ? "items-end bg-primary" : "bg-muted-foreground/50",
      )}
    >
      <View className="size-5.5 rounded-full bg-background" />
    </View>
  </Pressable>
);
