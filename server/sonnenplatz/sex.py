from enum import StrEnum


class Sex(StrEnum):
    MALE = "male"
    FEMALE = "female"
    UNKNOWN = "unknown"


SEX_NOTATIONS = {Sex.MALE: "1.0", Sex.FEMALE: "0.1", Sex.UNKNOWN: "0.0.1"}
