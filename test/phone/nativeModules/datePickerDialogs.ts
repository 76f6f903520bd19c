import { device } from "../device";

const createDialogModule = (setAction: string) => ({
  open: async () =>
    device.nextPickedDate
      ? { action: setAction, timestamp: device.nextPickedDate.getTime(), utcOffset: 0 }
      : { action: "dismissedAction" },
});

/** datetimepicker's native modules on Android. The library's JavaScript runs as it is. */
export const datePickerDialogs = {
  RNCDatePicker: createDialogModule("dateSetAction"),
  RNCMaterialDatePicker: createDialogModule("dateSetAction"),
  RNCTimePicker: createDialogModule("timeSetAction"),
  RNCMaterialTimePicker: createDialogModule("timeSetAction"),
};
