NEW_USER_PHONE = "+919876500001"
FAMILY_PHONE = "+919876543210"

TEST_LOGINS = {
    NEW_USER_PHONE: "new account",
    FAMILY_PHONE: "Asha, with a family and history",
}
