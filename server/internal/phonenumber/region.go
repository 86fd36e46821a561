package phonenumber

import (
	"github.com/nyaruka/phonenumbers"
)

//go:generate go run ./emergencygen ../../../src/utils/emergencyPatterns.json

// CrisisLineNumber is the US and Canadian crisis line, which libphonenumber does not list as an emergency number.
const CrisisLineNumber = "988"

// IsSupportedRegion reports whether region has a numbering plan.
func IsSupportedRegion(region string) bool {
	return phonenumbers.GetSupportedRegions()[region]
}

// IsEmergency reports whether digits is exactly an emergency or crisis number of region.
func IsEmergency(digits, region string) bool {
	if digits == CrisisLineNumber && (region == "US" || region == "CA") {
		return true
	}
	return phonenumbers.IsEmergencyNumber(digits, region)
}

// IsDomestic reports whether e164 belongs to region. The calling code alone does not decide,
// since regions share codes (+1 includes Jamaica); it counts only for an unassigned number.
func IsDomestic(e164, region string) bool {
	parsed, err := phonenumbers.Parse(e164, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return false
	}
	numberRegion := phonenumbers.GetRegionCodeForNumber(parsed)
	// A toll-free range can be valid in several regions, while GetRegionCodeForNumber names only one.
	return numberRegion == region || phonenumbers.IsValidNumberForRegion(parsed, region) ||
		(numberRegion == "" && hasCallingCode(parsed, region))
}

// IsPremiumRate reports whether e164 is a premium-rate number.
func IsPremiumRate(e164 string) bool {
	parsed, err := phonenumbers.Parse(e164, phonenumbers.UNKNOWN_REGION)
	return err == nil && phonenumbers.GetNumberType(parsed) == phonenumbers.PREMIUM_RATE
}

// Format returns e164 as a reader in region writes it. Any other identity is returned unchanged.
func Format(e164, region string) string {
	parsed, err := phonenumbers.Parse(e164, phonenumbers.UNKNOWN_REGION)
	if err != nil {
		return e164
	}
	if hasCallingCode(parsed, region) {
		return phonenumbers.Format(parsed, phonenumbers.NATIONAL)
	}
	return phonenumbers.Format(parsed, phonenumbers.INTERNATIONAL)
}

func hasCallingCode(number *phonenumbers.PhoneNumber, region string) bool {
	return int(number.GetCountryCode()) == phonenumbers.GetCountryCodeForRegion(region)
}
