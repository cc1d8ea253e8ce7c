from jalon.rulesets.schemas.common import LocalizedText
from jalon.rulesets.schemas.content import RuleSet, RuleSetContent, RuleSetVersion

__all__ = ["LocalizedText", "RuleSet", "RuleSetContent", "RuleSetVersion"]
