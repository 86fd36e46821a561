package organization

import (
	"slices"
	"strings"

	"github.com/google/uuid"

	"ringwell/internal/apperror"
)

// ImportOutcome says what UserImport.Add did.
type ImportOutcome string

// The outcomes of UserImport.Add.
const (
	OutcomeCreated   ImportOutcome = "created"
	OutcomeUpdated   ImportOutcome = "updated"
	OutcomeUnchanged ImportOutcome = "unchanged"
)

// UserImport validates users in memory and collects the rows that Save writes.
type UserImport struct {
	organization           Organization
	usersByEmail           map[string]User
	ownerEmailsByExtension map[string]string
	// departmentIDsByName is keyed by the name in lower case.
	departmentIDsByName map[string]uuid.UUID

	newDepartments []Department
	newUsers       []User
	changedUsers   []User
	newExtensions  []Extension
}

// Add creates the user with fields.Email, or updates the existing one without removing their department or
// an extension. fields must be among those given to StartUserImport. After an error the import is unchanged.
func (i *UserImport) Add(fields UserFields) (User, ImportOutcome, error) {
	name, err := parseName("name", fields.Name)
	if err != nil {
		return User{}, "", err
	}
	user, isNew, err := i.findOrBuildUser(fields)
	if err != nil {
		return User{}, "", err
	}
	newNumbers, err := i.selectNewExtensionNumbers(user, fields.ExtensionNumbers)
	if err != nil {
		return User{}, "", err
	}
	departmentID, err := i.addDepartment(fields.DepartmentName)
	if err != nil {
		return User{}, "", err
	}
	isMoved := departmentID != nil && (user.DepartmentID == nil || *user.DepartmentID != *departmentID)
	if !isNew && !isMoved && user.Name == name && len(newNumbers) == 0 {
		return user, OutcomeUnchanged, nil
	}
	user.Name = name
	if isMoved {
		user.DepartmentID = departmentID
	}
	i.addExtensions(&user, newNumbers)
	i.usersByEmail[user.Email] = user
	if isNew {
		i.newUsers = append(i.newUsers, user)
		return user, OutcomeCreated, nil
	}
	i.changedUsers = append(i.changedUsers, user)
	return user, OutcomeUpdated, nil
}

// ListNewUsers returns the users for which Add reported OutcomeCreated.
func (i *UserImport) ListNewUsers() []User {
	return i.newUsers
}

func (i *UserImport) findOrBuildUser(fields UserFields) (user User, isNew bool, err error) {
	email, err := parseEmail(fields.Email)
	if err != nil {
		return User{}, false, err
	}
	user, isFound := i.usersByEmail[email]
	switch {
	case isFound && user.OrganizationID != i.organization.ID:
		return User{}, false, apperror.ErrConflict.WithMessagef("email %q belongs to a user of another organization", email)
	case isFound:
		return user, false, nil
	case len(fields.ExtensionNumbers) == 0:
		return User{}, false, apperror.NewInvalidField("extension", "is required for a new user")
	}
	return User{
		ID:             uuid.New(),
		OrganizationID: i.organization.ID,
		Email:          email,
		RingtoneID:     DefaultRingtoneID,
		ShowInRecents:  true,
		IsActive:       true,
	}, true, nil
}

// selectNewExtensionNumbers returns the numbers that user does not own yet, or an error if one is invalid or taken.
func (i *UserImport) selectNewExtensionNumbers(user User, numbers []string) ([]string, error) {
	var newNumbers []string
	for _, number := range numbers {
		if err := validateExtensionNumber(number, i.organization.Region); err != nil {
			return nil, err
		}
		ownerEmail, isTaken := i.ownerEmailsByExtension[number]
		if isTaken && ownerEmail != user.Email {
			return nil, apperror.ErrConflict.WithMessagef("extension %q already belongs to %s", number, ownerEmail)
		}
		if !isTaken && !slices.Contains(newNumbers, number) {
			newNumbers = append(newNumbers, number)
		}
	}
	return newNumbers, nil
}

// addDepartment returns the id of the department called input, which it adds if needed, or nil for a blank input.
func (i *UserImport) addDepartment(input string) (*uuid.UUID, error) {
	if normalizeText(input) == "" {
		return nil, nil
	}
	name, err := parseName("department", input)
	if err != nil {
		return nil, err
	}
	id, isFound := i.departmentIDsByName[strings.ToLower(name)]
	if !isFound {
		id = uuid.New()
		i.departmentIDsByName[strings.ToLower(name)] = id
		i.newDepartments = append(i.newDepartments, Department{ID: id, OrganizationID: i.organization.ID, Name: name})
	}
	return &id, nil
}

// addExtensions gives user the validated numbers. The first becomes the default if user has none.
func (i *UserImport) addExtensions(user *User, numbers []string) {
	for _, number := range numbers {
		extension := Extension{ID: uuid.New(), OrganizationID: user.OrganizationID, Number: number, OwnerUserID: user.ID}
		i.newExtensions = append(i.newExtensions, extension)
		i.ownerEmailsByExtension[number] = user.Email
		if user.DefaultExtensionID == nil {
			user.DefaultExtensionID = &extension.ID
		}
	}
}
