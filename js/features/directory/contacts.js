const CONTACT_TYPES = [
  {prefix: 'https://', icon: 'web'},
  {prefix: 'mailto:', icon: 'email-outline'},
  {prefix: 'tel:', icon: 'phone-outline'},
];

/** Returns the {icon, address} to show for contactUrl, or null if its scheme must not be opened. */
export function parseContactUrl(contactUrl) {
  const type = CONTACT_TYPES.find(({prefix}) => contactUrl.startsWith(prefix));
  return type ? {icon: type.icon, address: contactUrl.slice(type.prefix.length)} : null;
}
