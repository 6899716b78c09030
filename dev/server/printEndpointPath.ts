export const PRINT_ENDPOINT_PATH = '/dev/print';
