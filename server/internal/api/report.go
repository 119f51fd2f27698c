package api

import (
	"context"

	"canthus/internal/model"
	"canthus/internal/openapi"
	"canthus/internal/store"
)

func (s *server) ReportPost(ctx context.Context, request openapi.ReportPostRequestObject) (openapi.ReportPostResponseObject, error) {
	if err := s.checkCanSubmit(ctx, "report", s.Settings.RateLimits.Reports); err != nil {
		return nil, err
	}
	return openapi.ReportPost204Response{}, s.Store.ReportPost(ctx, getUser(ctx).ID, request.ID, string(request.Body.Reason))
}

func (s *server) ListReportedPosts(ctx context.Context, _ openapi.ListReportedPostsRequestObject) (openapi.ListReportedPostsResponseObject, error) {
	entries, err := s.Store.ListReportedPosts(ctx)
	return openapi.ListReportedPosts200JSONResponse{Items: convertAll(entries, newReportedPostResponse)}, err
}

func (s *server) RuleOnReports(ctx context.Context, request openapi.RuleOnReportsRequestObject) (openapi.RuleOnReportsResponseObject, error) {
	action, outcome := openapi.AuditActionDismissReports, model.ReportDismissed
	if request.Body.Decision == openapi.RulingDecisionUphold {
		action, outcome = openapi.AuditActionUpholdReports, model.ReportUpheld
	}
	return openapi.RuleOnReports204Response{}, s.runAudited(ctx, action, request.ID.String(), func(tx *store.Store) error {
		return tx.CloseReports(ctx, request.ID, outcome)
	})
}

func newReportedPostResponse(entry model.ReportedPost) openapi.ReportedPost {
	response := openapi.ReportedPost{
		Post:              newUnredactedPostResponse(entry.PostView),
		State:             openapi.ReportedPostStateReported,
		ThreadTitle:       entry.ThreadTitle,
		IsThreadLocked:    entry.IsThreadLocked,
		IsAuthorSuspended: entry.IsAuthorSuspended,
		Reports:           convertAll(entry.Reports, newReportResponse),
	}
	if entry.State == model.PostHidden {
		response.State = openapi.ReportedPostStateHidden
	}
	if entry.PreviousPost != nil {
		response.PreviousPost = new(newPostResponse(*entry.PreviousPost))
	}
	return response
}

func newReportResponse(report model.Report) openapi.Report {
	return openapi.Report{
		Reason:    openapi.ReportReason(report.Reason),
		Reporter:  newMemberResponse(model.NewMember(report.Reporter)),
		CreatedAt: report.CreatedAt,
	}
}
