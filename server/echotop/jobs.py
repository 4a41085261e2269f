from datetime import timedelta

from echotop.core.scheduler import Job
from echotop.services import Services


def list_jobs(services: Services) -> list[Job]:
    aviation, resources = services.aviation_feeds, services.resource_feeds
    outlooks = services.outlook_feeds
    return [
        Job("alerts.list", services.alert_catalog.refresh_list, timedelta(seconds=15)),
        Job("alerts.zones", services.alert_catalog.fetch_zones, timedelta(seconds=10)),
        Job("zones.prefetch", services.zone_prefetcher.prefetch_zones, timedelta(seconds=10)),
        aviation.metars.create_job("aviation.metars"),
        aviation.tafs.create_job("aviation.tafs"),
        aviation.aircraft_reports.create_job("aviation.aircraft_reports"),
        aviation.directory.create_job("aviation.directory"),
        Job("aviation.map_layout", services.station_map.prepare_layout, timedelta(minutes=1)),
        *(feed.create_job(f"outlooks.{hazard}") for hazard, feed in outlooks.risks.items()),
        outlooks.cyclones.create_job("outlooks.cyclones"),
        outlooks.storm_reports.create_job("outlooks.storm_reports"),
        *(
            feed.create_job(f"aviation.{name}")
            for name, feed in services.aviation_hazards.feeds.items()
        ),
        resources.radio.create_job("resources.radio"),
        *(feed.create_job(f"resources.{key}_cameras") for key, feed in resources.cameras.items()),
        # Otherwise the first request would wait for a child process and its imports.
        Job("radar.decoder", services.level3_decoder.start_process, timedelta(minutes=1)),
        Job("reports.decoder", services.text_decoder.start_process, timedelta(minutes=1)),
        Job("ai.prune", services.ai.prune_usage, timedelta(hours=1)),
        Job("ai.prune_reports", services.ai_reports.prune_reports, timedelta(hours=1)),
        Job("cache.prune", services.cache.prune_entries, timedelta(hours=1)),
        Job("budget.prune", services.providers.budget.prune_windows, timedelta(hours=1)),
    ]
