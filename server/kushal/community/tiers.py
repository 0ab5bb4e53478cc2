from enum import StrEnum


class Tier(StrEnum):
    STARTER = "Starter"
    ACTIVE = "Active"
    ACHIEVER = "Achiever"
    CHAMPION = "Champion"
    LEGEND = "Legend"


MIN_POINTS_BY_TIER = {
    Tier.STARTER: 0,
    Tier.ACTIVE: 500,
    Tier.ACHIEVER: 2_000,
    Tier.CHAMPION: 5_000,
    Tier.LEGEND: 10_000,
}


def get_tier(total_points: int) -> Tier:
    return next(tier for tier, min_points in reversed(MIN_POINTS_BY_TIER.items()) if total_points >= min_points)
