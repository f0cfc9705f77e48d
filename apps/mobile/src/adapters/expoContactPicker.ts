import { MAX_LENGTHS, truncateText } from '@iou/core';
import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';
import type { ContactPicker } from '../services/contactPicker';

const DETAIL_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

const MOBILE_LABEL_PATTERN = /mobile|iphone/i;

export function createExpoContactPicker(): ContactPicker {
  return {
    async pickContact() {
      // The picker needs no permission, but it returns only an id, and reading the details does.
      const { status, granted } = await requestPermissionsAsync();
      if (!granted) throw new Error(`The contacts permission has the status "${status}"`);
      const pickedContact = await Contact.presentPicker();
      if (!pickedContact) return null;

      const { fullName, company, phones, emails } = await pickedContact.getDetails(DETAIL_FIELDS);
      const phone = phones.find(({ label = '' }) => MOBILE_LABEL_PATTERN.test(label)) ?? phones[0];
      const contact = phone?.number ?? emails[0]?.address;
      return {
        name: truncateText(fullName || company || '', MAX_LENGTHS.personName),
        contact: contact ? truncateText(contact, MAX_LENGTHS.contact) : null,
      };
    },
  };
}
