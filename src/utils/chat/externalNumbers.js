// An inbound sender can also be a short code, an alphanumeric name or withheld.

export const canCallNumber = number => /^\+\d+$/.test(number);

export const canTextNumber = number => /^\+?\d+$/.test(number);
