from django.urls import path

from reports.views import ReportView

urlpatterns = [path("reports", ReportView.as_view())]
