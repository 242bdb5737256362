export const errors = {
    required: 'Fill in this field',
    tooShort: 'Use at least {{count}} characters',
    tooLong: 'Use at most {{count, number}} characters',
    badCharacters: 'A character cannot be saved. Type the text again',
    offlineTitle: 'No connection',
    loadTitle: 'Could not load this',
    writeBlocked: 'Offline — enable offline storage in Settings',
    needsConnection: 'You are offline. This needs a connection.',
    retryAfter_one: 'Too many attempts. Try again in a minute.',
    retryAfter_other: 'Too many attempts. Try again in {{count}} minutes.',
    notPermitted: {
        title: 'Not available for your role',
        hint: 'Ask an owner of your organisation if you need access.',
    },
    crash: {
        title: 'Something went wrong',
        hint: 'Your saved work is safe. If this keeps happening, restart the app.',
    },
    codes: {
        offline:
            'Cannot reach the server. Check your connection and try again.',
        timeout: 'The server took too long to answer. Try again.',
        invalid_input:
            'Some of the details are not valid. Check them and try again.',
        unauthorized: 'Your session has ended. Sign in again.',
        forbidden: 'Your role does not allow this.',
        no_membership: 'You are no longer a member of this organisation.',
        not_found: 'This no longer exists.',
        conflict:
            'Someone else changed this in the meantime. Check it and try again.',
        tag_used: 'Tag already used by {{itemName}}',
        too_large: 'This is too large to send.',
        rate_limited: 'Too many attempts. Try again later.',
        internal_error: 'Something went wrong. Try again.',
        unavailable:
            'The server is not available right now. Try again shortly.',
    },
    reasons: {
        not_found:
            'The item is at a site that you cannot see, or it does not exist.',
        forbidden: 'Your role does not allow this.',
        item_exists: 'The item already exists.',
        already_assigned: 'It is already assigned.',
        not_assigned: 'It is not assigned to anyone.',
        in_maintenance: 'It is out of service.',
        retired: 'It has been retired.',
        missing: 'It is marked as missing.',
        not_missing: 'It is not marked as missing.',
        assignment_changed: 'It changed hands in the meantime.',
        same_holder: 'This person already holds it.',
        holder_inactive:
            'This person is no longer a member. Choose someone else.',
        due_date_out_of_range:
            'The due date must be between today and a year from today.',
        site_changed: 'It was moved in the meantime.',
        same_site: 'It is already at this site.',
        site_unavailable: 'The site has been archived. Choose another one.',
        tag_used: 'Tag already used by {{itemName}}',
        photo_used: 'One of the photos belongs to another record.',
        too_many_photos: 'An item can have at most 6 photos.',
        report_not_found: 'The report does not exist.',
        report_closed: 'The report is already closed.',
        already_member: 'You already belong to an organisation.',
        invite_not_valid:
            'This invite code is not valid. It may have expired or been used. Check it, or ask for a new one.',
        last_owner:
            'The organisation needs an owner. Make someone else an owner first.',
        site_name_used: 'Another site already has this name.',
        site_has_items: 'The site still has items. Move or retire them first.',
        site_is_home_site:
            'The site is a member’s home site. Change that first.',
        last_active_site:
            'This is the last active site. Add another one first.',
        photo_not_jpeg: 'The photo is damaged or is not a JPEG.',
        photo_too_large: 'The photo is larger than 5 MB or 25 megapixels.',
        file_too_large:
            'The file is larger than 10 MB, or 100 MB when unpacked. Split it into several files.',
        file_not_utf8:
            'The file’s text encoding is not supported. Save it as “CSV UTF-8” or .xlsx.',
        file_unreadable:
            'The file cannot be read. Save it without a password as “CSV UTF-8” or .xlsx.',
        file_empty: 'The file has no rows to import.',
        too_many_rows:
            'The file has more than 20,000 rows. Split it into several files.',
        too_many_columns:
            'The file has more than 500 columns. Delete those that you do not need.',
        malformed_quote:
            'Row {{rowNumber}} has a quotation mark (") that is not closed properly. Correct it, or save the file as .xlsx.',
        name_column_missing: 'Choose the column that has the items’ names.',
    },
}
