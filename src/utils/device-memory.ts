interface Device {
  memoryBytes: number;
}

/** Whether the device is sold with at least this much memory. Phones report up to a gigabyte less than their box says. */
export const hasGigabytes = ({ memoryBytes }: Device, gigabytes: number) =>
  memoryBytes >= (gigabytes - 1) * 2 ** 30;

export const LARGE_PHONE_GIGABYTES = 6;

/** A large phone holds two large models at once, runs the writer, and shows key points. */
export const isLargePhone = (device: Device) =>
  hasGigabytes(device, LARGE_PHONE_GIGABYTES);
