/** Product limits, enforced by both the app and the server. Documented in docs/limits.md. */

export const MEGABYTE = 1024 * 1024;

export const MIN_DESCRIPTION_LENGTH = 20;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_NAME_LENGTH = 60;
export const MAX_LABEL_LENGTH = 120;
export const MIN_PASSWORD_LENGTH = 8;

export const MAX_ENTITY_TYPE_COUNT = 8;
export const MAX_FIELD_COUNT = 40;
export const MIN_STATUS_COUNT = 2;
export const MAX_STATUS_COUNT = 12;
export const MAX_OPTION_COUNT = 200;
export const MAX_CALCULATOR_COUNT = 20;
export const MAX_DEFINITION_BYTES = 900 * 1024;

export const MAX_TEXT_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 10_000;
export const MAX_SIGNIFICANT_DIGITS = 15;
export const MAX_RECORD_BYTES = 100 * 1024;
export const MAX_MEMBER_COUNT = 100;

export const MAX_PUSH_ITEM_COUNT = 500;
export const MAX_PUSH_BYTES = 1 * MEGABYTE;
export const MAX_PULL_DOCUMENT_COUNT = 1000;
export const MAX_PULL_BYTES = 2 * MEGABYTE;
export const DEVICE_HISTORY_COUNT = 5000;

export const MAX_PHOTO_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 700 * 1024;

export const MAX_WORKBOOK_BYTES = 5 * MEGABYTE;
export const MAX_UNZIPPED_WORKBOOK_BYTES = 60 * MEGABYTE;
export const MAX_CALCULATOR_CELL_COUNT = 5000;
export const MAX_VISIBLE_CELL_COUNT = 100;
export const MAX_EXPRESSION_LENGTH = 8192;

export const MAX_EXPORT_PART_BYTES = 20 * MEGABYTE;
export const RETENTION_DAYS = 30;
export const MAGIC_LINK_LIFETIME_MINUTES = 15;
