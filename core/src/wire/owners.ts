/** GET /owners/:id: what anyone may know of an owner group. */
export interface OwnerProfile {
  id: string;
  legalName: string;
  description: string;
  commercialRegNo: string;
  rating: number;
  ratingCount: number;
  verified: boolean;
  acceptsTransfer: boolean;
}

/** GET /owner/group: the whole record, for its owner and agents. */
export interface OwnerGroup extends OwnerProfile {
  userId: string;
  bankName: string;
  iban: string;
}

/** PUT /owner/group */
export type OwnerGroupRequest = Pick<OwnerGroup, 'legalName'> &
  Partial<Pick<OwnerGroup, 'description' | 'commercialRegNo' | 'bankName' | 'iban'>>;
