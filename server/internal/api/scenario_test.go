package api

import (
	"testing"

	"github.com/google/uuid"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/storetest"
)

// scenario is a server with one of everything, all made by author, who is an editor.
type scenario struct {
	*testForum
	// pathValues maps the path segment before a parameter to a value that exists.
	pathValues map[string]string
}

func newScenario(t *testing.T) *scenario {
	t.Helper()
	forum := newTestForum(t)
	author := forum.author
	forum.grantEditor(author)
	item := storetest.NewContentItem("hyphema")
	item.Kind, item.PatientFacing = "education", true
	forum.importSnapshot(model.Snapshot{
		ContentItems:   []model.ContentItem{item},
		CalculatorDefs: []model.CalculatorDef{storetest.NewCalculatorDef("dose")},
	})
	forum.importLecture()
	author.post(itemPath+"/review", object{"baseVersion": 1, "reviewedBy": "Reviewer", "reviewedAt": "2027-01-01"}).requireSuccess()
	author.applyBookmarkChanges(newBookmarkChange("add", 1))
	author.post("/runs", newRun()).requireSuccess()
	author.post("/feedback", newFeedback()).requireSuccess()
	author.reportPost(forum.thread.ID, "spam").requireSuccess()
	author.upload("/uploads", photoWithGPS).requireSuccess()
	author.put("/blocks/"+forum.createUser("blocked").user.ID.String(), nil).requireSuccess()

	return &scenario{testForum: forum, pathValues: map[string]string{
		"calculators":   "dose",
		"contributions": decodeBody[openapi.Contribution](author.post("/contributions", newSuggestedEdit())).ID.String(),
		"directory":     author.saveDirectoryEntry("Leeds").ID.String(),
		"feeds":         decodeBody[openapi.FeedStatus](author.post("/editor/feeds", newInactiveFeed())).ID,
		"forums":        "cornea",
		"items":         item.ID,
		"posts":         forum.thread.ID.String(),
		"share":         decodeBody[openapi.ShareLink](author.post("/share", object{"itemId": item.ID})).Token,
		"threads":       forum.thread.ID.String(),
	}}
}

func newInactiveFeed() object {
	return object{"title": "Sample journal", "url": "https://feeds.invalid/" + uuid.NewString(), "category": "journal", "active": false}
}

// listValidBodies returns a body that succeeds for each operation that takes JSON.
func (s *scenario) listValidBodies() map[string]any {
	email := s.author.user.Email
	account := object{"email": email, "code": s.requestCode(email), "displayName": "Name", "profession": "other", "country": "US"}
	ruleTable := object{"baseVersion": 1, "text": `{"maxDose": 6}`}
	return map[string]any{
		"AcceptContribution":   object{"draft": newItemDraft(2, "Text")},
		"AddMediaItem":         newMediaItemRequest("lecture.mp4"),
		"ChangeBookmark":       newBookmarkChange("add", 1),
		"CheckRuleTable":       ruleTable,
		"CreateContribution":   newSuggestedItem("term"),
		"CreateFeed":           newInactiveFeed(),
		"CreatePost":           newPostRequest(),
		"CreateRun":            newRun(),
		"CreateShareLink":      object{"itemId": "hyphema"},
		"CreateThread":         newThreadRequest(),
		"DecideDirectoryEntry": object{"state": "removed", "version": 1},
		"MarkThreadRead":       object{"position": 1},
		"PublishItem":          newItemDraft(2, "Text"),
		"PublishRuleTable":     ruleTable,
		"RejectContribution":   object{"note": "Note"},
		"ReportPost":           object{"reason": "spam"},
		"RequestSignInCode":    account,
		"RestoreItem":          object{"baseVersion": 2, "version": 1},
		"ReviewItem":           object{"baseVersion": 2, "reviewedBy": "Name", "reviewedAt": "2027-02-01"},
		"RuleOnReports":        object{"decision": "uphold"},
		"SaveDirectoryEntry":   object{"name": "Name", "specialty": "retina", "region": "York", "contactUrl": "example.com"},
		"SendFeedback":         newFeedback(),
		"SignIn":               account,
		"SignUp":               account,
		"UpdateFeed":           newInactiveFeed(),
		"UpdatePost":           openapi.PostUpdate{Body: "Text"},
		"UpdateProfile":        account,
		"WithdrawItem":         object{"baseVersion": 2},
	}
}
