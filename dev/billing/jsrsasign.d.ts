// @types/jsrsasign lacks this documented class.
declare namespace jsrsasign.KJUR.asn1.ocsp {
  class OCSPResponse {
    constructor(parameters: object);
    getEncodedHex(): string;
  }
}
