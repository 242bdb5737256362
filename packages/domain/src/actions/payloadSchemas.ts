import * as yup from 'yup'
import {
    MAX_DESCRIPTION_LENGTH,
    MAX_ITEM_NAME_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    MAX_PHOTO_COUNT,
    MAX_SERIAL_LENGTH,
} from '../limits'
import { MAINTENANCE_TYPES, RETURN_CONDITIONS } from '../records/item'
import {
    booleanField,
    createEnumField,
    createNullableTextField,
    createObjectSchema,
    createTextField,
    dateField,
    idField,
    tagUidField,
} from '../schemas/fields'

const name = createTextField(MAX_ITEM_NAME_LENGTH).min(
    1,
    '${path} must not be empty',
)
const category = createTextField(MAX_NAME_LENGTH)
const serial = createNullableTextField(MAX_SERIAL_LENGTH)
const tagUid = tagUidField.nullable()
const note = createNullableTextField(MAX_NOTE_LENGTH)
const photoKeys = yup
    .array(idField.required())
    .typeError('${path} must be an array')
    // One excess element fails `max`; validating the rest of a huge array would be slow.
    .transform((keys: unknown) =>
        Array.isArray(keys) ? keys.slice(0, MAX_PHOTO_COUNT + 1) : keys,
    )
    .max(MAX_PHOTO_COUNT, '${path} must have at most ${max} keys')
    .test(
        'unique',
        '${path} must not repeat a key',
        (keys) => !keys || new Set(keys).size === keys.length,
    )

/** The payload schema of each action type. The keys define `ActionType`. */
export const payloadSchemas = {
    create_item: createObjectSchema({
        name: name.required(),
        category: category.default(''),
        siteId: idField.required(),
        serial,
        tagUid,
        photoKeys,
    }),
    edit_item: createObjectSchema({
        name,
        category,
        serial,
        tagUid,
        addedPhotoKeys: photoKeys,
        removedPhotoKeys: photoKeys,
    }),
    assign_item: createObjectSchema({
        holderId: idField.required(),
        dueAt: dateField.required(),
        previousAssignmentId: idField.nullable(),
    }),
    return_item: createObjectSchema({
        condition: createEnumField(RETURN_CONDITIONS).required(),
        note,
        assignmentId: idField,
    }),
    transfer_item: createObjectSchema({
        assignmentId: idField.required(),
        holderId: idField.required(),
        dueAt: dateField.required(),
    }),
    extend_assignment: createObjectSchema({
        assignmentId: idField.required(),
        dueAt: dateField.required(),
    }),
    move_item: createObjectSchema({
        toSiteId: idField.required(),
        note,
        fromSiteId: idField,
    }),
    retire_item: createObjectSchema({ note }),
    mark_item_missing: createObjectSchema({ note }),
    mark_item_found: createObjectSchema({ note }),
    write_off_item: createObjectSchema({ note }),
    open_maintenance_report: createObjectSchema({
        type: createEnumField(MAINTENANCE_TYPES).required(),
        description: createTextField(MAX_DESCRIPTION_LENGTH).required(),
        photoKeys,
        outOfService: booleanField,
    }),
    close_maintenance_report: createObjectSchema({
        reportId: idField.required(),
        note,
    }),
}
